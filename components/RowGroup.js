import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import Card from './Card';
import Divider from './Divider';

/** A card of rows with dividers between them. */
export default function RowGroup({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
});
