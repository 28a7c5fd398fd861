import { createFormatter } from '@stillwell/i18n';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FormatterContext } from '../../src/hooks/ui/useFormatter.js';
import WidgetInstructions from '../../src/screens/home/prompts/WidgetInstructions.js';

test.each([
  ['ios', /“Add Widget”\./, /“Widgets”/],
  ['android', /“Widgets”/, /“Add Widget”/],
])(
  'the instructions name only the controls of %s',
  (platform, expectedText, unexpectedText) => {
    jest.replaceProperty(Platform, 'OS', platform);
    render(
      <FormatterContext value={createFormatter({})}>
        <WidgetInstructions />
      </FormatterContext>,
    );
    expect(screen.getByText(expectedText)).toBeVisible();
    expect(screen.queryByText(unexpectedText)).toBeNull();
  },
);
