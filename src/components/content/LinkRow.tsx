import ExternalLink from 'lucide-react-native/icons/external-link';
import { useServices } from '../../app/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface LinkRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  url: string;
}

/** A row that opens `url` in the system browser. */
export function LinkRow({ url, ...rowProps }: LinkRowProps) {
  const { links } = useServices();
  const open = useAsyncAction(() => links.openUrl(url), 'Couldn’t open the page');
  return <ListRow {...rowProps} trailing={<Icon icon={ExternalLink} />} onPress={open.run} />;
}
