import {useOpenWebPage} from '../hooks/useOpenWebPage';
import {Icon, ListRow} from './ui';

/** A ListRow that opens one of the server's public pages in the browser. */
export function WebPageRow({path, ...rowProps}) {
  const openWebPage = useOpenWebPage();
  return (
    <ListRow
      role="link"
      trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
      onPress={() => openWebPage(path)}
      {...rowProps}
    />
  );
}
