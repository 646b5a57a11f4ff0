import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Row, type RowProps } from '@/components/ui/row';

interface LinkRowProps extends RowProps {
  route: 'Communities' | 'SpeedDial' | 'BlockedNumbers';
}

export function LinkRow({ route, ...rowProps }: LinkRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row
      {...rowProps}
      trailing={<Icon name="chevron-forward" color="textSecondary" />}
      onPress={() => navigation.navigate(route)}
    />
  );
}
