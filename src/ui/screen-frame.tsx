import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { MAX_CONTENT_WIDTH } from './theme';
import { createThemedStyles } from './use-theme';

/** Without a `title` there is no header. */
export type ScreenFrameProps = Partial<ScreenHeaderProps> &
  Readonly<{ children: ReactNode }>;

/** The ground, safe area, width limit and header. Use it directly around a virtualised list. */
export function ScreenFrame({
  children,
  title,
  ...headerProps
}: ScreenFrameProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.ground,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.column}>
        {!!title && <ScreenHeader title={title} {...headerProps} />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
