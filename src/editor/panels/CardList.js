import { FlatList, StyleSheet } from 'react-native';
import { Card } from '../../ui/layout/Card.js';
import { Separator } from '../../ui/layout/Separator.js';

/** A virtualized `ListGroup`: as tall as its rows, until it has to scroll. */
export function CardList(listProps) {
  return (
    <Card style={styles.card}>
      <FlatList
        ItemSeparatorComponent={Separator}
        alwaysBounceVertical={false}
        initialNumToRender={14}
        windowSize={7}
        {...listProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1 } });
