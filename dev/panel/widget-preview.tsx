import { useStore } from 'zustand';

import { createDateFormatter } from '@/domain/time/date-formatter';
import { describeWidget } from '@/domain/widget/widget-content';
import { lightColors } from '@/ui/theme';

import type { StandIns } from '../stand-ins/stand-ins';

const formatter = createDateFormatter({
  languageTag: navigator.language,
  regionCode: null,
  uses24HourClock: null,
});

export function WidgetPreview({
  widget,
  clock,
}: Pick<StandIns, 'widget' | 'clock'>) {
  const { payload } = useStore(widget.state);
  const { caption, headline, detail, footer, elapsedDayCount } = describeWidget(
    payload,
    clock.now(),
    formatter,
  );
  return (
    <div
      style={{
        width: 130,
        minHeight: 130,
        padding: 14,
        borderRadius: 22,
        background: lightColors.ground,
        display: 'grid',
      }}
    >
      <div style={{ color: lightColors.brand }}>
        {'●'.repeat(elapsedDayCount).padEnd(7, '○')}
      </div>
      <div style={{ alignSelf: 'end' }}>
        <div>{caption}</div>
        <div style={{ fontSize: 24, fontWeight: 800 }}>{headline}</div>
        <div style={{ fontWeight: 700 }}>{detail}</div>
        <div>{footer}</div>
      </div>
    </div>
  );
}
