import {createReport} from '../services/communityService';
import {useApiMutation} from './useApiMutation';

export function useCreateReport() {
  return useApiMutation({
    mutationFn: createReport,
    successMessage: 'Thanks. A moderator will take a look.',
  });
}
