import { runInNewContext } from 'node:vm';

import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
import { jsx } from 'react/jsx-runtime';
import {
  registerWidgetTaskHandler,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { buildWidgetPayload } from '@/domain/widget/widget-payload';
import { buildLogbook } from '@test/builders';
import { registerFileSystemHooks } from '@test/node-file-system';
import { TEST_LOCALE } from '@test/test-device';

import { createAndroidWidgetGateway } from '../android-widget-gateway';
import { createIosWidgetGateway } from '../ios-widget-gateway';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));
jest.mock('expo-file-system', () =>
  jest.requireActual('@test/node-file-system'),
);
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

registerFileSystemHooks();

const NOW = Date.parse('2027-01-07T12:00');
const services = { clock: { now: () => NOW }, locale: TEST_LOCALE };
const payload = buildWidgetPayload(
  buildLogbook({
    entitlement: { pro: true, inTrial: false, expiresAt: null, checkedAt: NOW },
  }),
  NOW,
);

describe('iOS', () => {
  async function updateWidget() {
    const updateTimeline = jest.fn();
    jest.mocked(createWidget).mockReturnValue({ updateTimeline } as never);
    await createIosWidgetGateway(services).update(payload);
    return {
      layoutSource: jest.mocked(createWidget).mock.lastCall![1],
      timeline: updateTimeline.mock.lastCall[0],
    };
  }

  /** Runs the layout as the widget extension does: as source text, with only the library's globals. */
  function renderLayout(layoutSource: unknown, props: object): string {
    const layout = runInNewContext(`(${layoutSource})`, {
      ...swiftUi,
      ...modifiers,
      _jsx: jsx,
      _jsxs: jsx,
    });
    return JSON.stringify(layout(props, { colorScheme: 'dark' }));
  }

  test('timeline props hold no null, which a property list cannot store', async () => {
    const { timeline } = await updateWidget();

    expect(
      JSON.stringify(timeline, (_key, value) => value ?? null),
    ).not.toContain('null');
  });

  test('the layout draws the countdown and links to Log Shot', async () => {
    const { layoutSource, timeline } = await updateWidget();

    expect(renderLayout(layoutSource, timeline[0].props)).toMatch(
      /sennight:\/\/log-shot.*3 days.*21 hours/,
    );
  });

  test('the layout draws a placeholder from empty props', async () => {
    const { layoutSource } = await updateWidget();

    expect(renderLayout(layoutSource, {})).toMatch(
      /containerBackground.*Sennight/,
    );
  });
});

describe('Android', () => {
  async function runBackgroundTask(): Promise<string> {
    createAndroidWidgetGateway(services);
    const renderWidget = jest.fn();
    await jest.mocked(registerWidgetTaskHandler).mock.lastCall![0]({
      widgetAction: 'WIDGET_UPDATE',
      renderWidget,
    } as unknown as WidgetTaskHandlerProps);
    const { type: renderView, props } = renderWidget.mock.lastCall[0].light;
    return renderView(props).props.accessibilityLabel;
  }

  test('the background task draws the stored payload', async () => {
    await createAndroidWidgetGateway(services).update(payload);

    expect(await runBackgroundTask()).toBe(
      'Next in, 3 days, 21 hours, Mon 11 Jan, 09:00',
    );
  });

  test('the background task works before the first launch', async () => {
    expect(await runBackgroundTask()).toBe('Sennight, Open the app');
  });
});
