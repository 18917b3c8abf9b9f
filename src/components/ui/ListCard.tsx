import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListCardItem } from './ListCardItem';

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCardItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCardItem>
      ))}
    </View>
  );
}
