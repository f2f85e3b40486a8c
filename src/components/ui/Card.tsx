import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/theme/tokens';
import { paletteStyles } from '@/theme/usePalette';

interface CardProps extends ViewProps {
  /** Draws a hairline between its children. */
  divided?: boolean;
  /** For content other than rows, which bring their own padding. */
  padded?: boolean;
}

export function Card({ divided, padded, style, children, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.card, padded && styles.padded, style]}>
      {divided
        ? Children.toArray(children)
            .filter(isValidElement)
            .map((child, index) => (
              <Fragment key={child.key}>
                {index > 0 && <Divider />}
                {child}
              </Fragment>
            ))
        : children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = paletteStyles((palette) => ({
  card: {
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  divider: { height: 1, marginHorizontal: SPACE.lg, backgroundColor: palette.hairline },
}));
