import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IslandText } from './IslandText';

/** The side of the picture that leads a card. */
export const CARD_PICTURE = 56;

interface HeadlineProps {
  picture: ReactNode;
  title: string;
  detail?: string;
  detailLines?: number;
  /** The title is a figure, such as a distance. */
  large?: boolean;
  /** Stands at the row's end. */
  children?: ReactNode;
}

/** A card's main row: a picture, a title over its detail, and whatever ends the row. */
export function Headline(props: HeadlineProps): ReactNode {
  const { picture, title, detail, detailLines = 1, large, children } = props;
  return (
    <View style={styles.row}>
      <View style={styles.picture}>{picture}</View>
      <View style={styles.words}>
        <IslandText variant={large ? 'figure' : 'headline'}>{title}</IslandText>
        {detail ? (
          <IslandText ink="muted" numberOfLines={detailLines}>
            {detail}
          </IslandText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  picture: { alignSelf: 'flex-start' },
  words: { flex: 1 },
});
