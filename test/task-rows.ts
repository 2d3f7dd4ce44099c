import { screen, within } from '@testing-library/react-native';

/** Returns the descriptions of the rendered rows, in the order of the render tree. */
export function getRowDescriptions(): string[] {
  return screen
    .queryAllByTestId('task-row')
    .map((row) =>
      String(within(row).getByLabelText(/^Done: /).props.accessibilityLabel).slice('Done: '.length),
    );
}
