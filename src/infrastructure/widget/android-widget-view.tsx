import { FlexWidget, TextWidget } from 'react-native-android-widget';

import { DAYS_PER_WEEK } from '@/domain/schedule/countdown';
import {
  listWidgetLines,
  type WidgetContent,
} from '@/domain/widget/widget-content';
import { radii, spacing, type Colors } from '@/ui/theme';

/** The library calls this as a plain function: no hooks, no fragments and no null. */
export function AndroidWidgetView({
  content,
  colors,
}: Readonly<{ content: WidgetContent; colors: Colors }>) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: content.url }}
      accessibilityLabel={listWidgetLines(content).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: spacing.md,
        borderRadius: radii.lg,
        backgroundColor: colors.surface,
      }}
    >
      <FlexWidget style={{ flexDirection: 'row', marginBottom: spacing.sm }}>
        {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
          <FlexWidget
            key={index}
            style={{
              width: 9,
              height: 9,
              marginRight: spacing.xs,
              borderRadius: 5,
              backgroundColor:
                index < content.elapsedDayCount
                  ? colors.brand
                  : colors.mutedSurface,
            }}
          />
        ))}
      </FlexWidget>
      <TextWidget
        text={content.caption}
        style={{ fontSize: 13, color: colors.softText }}
      />
      <TextWidget
        text={content.headline}
        style={{ fontSize: 22, fontWeight: '800', color: colors.text }}
      />
      <TextWidget
        text={content.detail}
        style={{ fontSize: 14, fontWeight: '700', color: colors.softText }}
      />
      <TextWidget
        text={content.footer}
        style={{ fontSize: 12, color: colors.softText }}
      />
    </FlexWidget>
  );
}
