import { Children, Fragment } from 'react';
import { View } from 'react-native';
import Card from './Card';

/** A card of rows with dividers between them. */
export default function ListCard({ children }) {
  return (
    <Card className="px-4">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
