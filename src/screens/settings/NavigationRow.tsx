import { useNavigation } from '@react-navigation/native';
import type { RootStackParamList } from '../../app/routes';
import { ListRow, type ListRowProps } from '../../components/content/ListRow';

type ParameterlessRouteName = {
  [Name in keyof RootStackParamList]: RootStackParamList[Name] extends undefined ? Name : never;
}[keyof RootStackParamList];

interface NavigationRowProps extends Omit<ListRowProps, 'onPress'> {
  routeName: ParameterlessRouteName;
}

export function NavigationRow({ routeName, ...rowProps }: NavigationRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      onPress={() => {
        navigation.navigate(routeName);
      }}
    />
  );
}
