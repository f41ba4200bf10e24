import {ActivityIndicator} from 'react-native';
import {ListRow} from '../../components/ui';
import {useTheme} from '../../context/ThemeContext';
import {useExportData} from '../../hooks/useAccount';

export function DownloadDataRow() {
  const {colors} = useTheme();
  const {mutate, isPending} = useExportData();
  const spinner = (
    <ActivityIndicator aria-hidden color={colors.textSecondary} />
  );

  return (
    <ListRow
      icon="download-outline"
      title="Download my data"
      subtitle="Your profile and activity in one file"
      aria-busy={isPending}
      disabled={isPending}
      trailing={isPending ? spinner : undefined}
      onPress={() => mutate()}
    />
  );
}
