export { AppText } from './layout/AppText.js';
export { Card } from './layout/Card.js';
export { Divider } from './layout/Divider.js';
export { HorizontalScroller } from './layout/HorizontalScroller.js';
export { ListHeading } from './layout/ListHeading.js';
export { ListScreen } from './layout/ListScreen.js';
export { Row } from './layout/Row.js';
export { ScrollArea } from './layout/ScrollArea.js';
export { Screen } from './layout/Screen.js';
export { Section } from './layout/Section.js';
export { Stack } from './layout/Stack.js';
export { useSurface, Surface } from './layout/Surface.js';
export {
  TabBarVisibleContext,
  useBottomInset,
} from './layout/TabBarVisibleContext.js';
export { TileGrid } from './layout/TileGrid.js';

export { CheckRow } from './controls/CheckRow.js';
export { Chip } from './controls/Chip.js';
export { DateTimeInput } from './controls/DateTimeInput.js';
export { FilterChips } from './controls/FilterChips.js';
export { IconButton } from './controls/IconButton.js';
export { PickerButton } from './controls/PickerButton.js';
export { PillButton } from './controls/PillButton.js';
export { SearchInput } from './controls/SearchInput.js';
export { SegmentedControl } from './controls/SegmentedControl.js';
export { SwitchRow } from './controls/SwitchRow.js';
export { TextBox } from './controls/TextBox.js';
export { TextButton } from './controls/TextButton.js';
export { TextTabs } from './controls/TextTabs.js';
export { Touchable } from './controls/Touchable.js';
export { useAsyncAction } from './controls/useAsyncAction.js';

export { Avatar } from './display/Avatar.js';
export { Badge } from './display/Badge.js';
export { ColorDot } from './display/ColorDot.js';
export { DetailRow } from './display/DetailRow.js';
export { Figure } from './display/Figure.js';
export { FigureRow } from './display/FigureRow.js';
export { HoofprintMark } from './display/HoofprintMark.js';
export { HorseIcon } from './display/HorseIcon.js';
export { TintedIcon } from './display/TintedIcon.js';
export { ListGroup } from './display/ListGroup.js';
export { ListRow } from './display/ListRow.js';
export { RowFrame } from './display/RowFrame.js';
export { RowText } from './display/RowText.js';
export { StatusTile } from './display/StatusTile.js';
export { TextCard } from './display/TextCard.js';

export { Banner } from './feedback/Banner.js';
export { DialogFrame } from './feedback/DialogFrame.js';
export { EmptyState } from './feedback/EmptyState.js';
export { ErrorBoundary } from './feedback/ErrorBoundary.js';
export { ErrorState } from './feedback/ErrorState.js';
export { LoadingState } from './feedback/LoadingState.js';
export { OptionSheet } from './feedback/OptionSheet.js';
export { OverlayHost } from './feedback/OverlayHost.js';
export { Sheet } from './feedback/Sheet.js';
export { showToast, confirmAction } from './feedback/overlayStore.js';

export { CheckboxField } from './forms/CheckboxField.js';
export { ChipsField } from './forms/ChipsField.js';
export { DateField } from './forms/DateField.js';
export { FieldFrame } from './forms/FieldFrame.js';
export { FieldRow } from './forms/FieldRow.js';
export { Form } from './forms/Form.js';
export { FormErrorBanner } from './forms/FormErrorBanner.js';
export { FormScreen } from './forms/FormScreen.js';
export { EditorSheet } from './forms/EditorSheet.js';
export { MoneyField } from './forms/MoneyField.js';
export { NumberField } from './forms/NumberField.js';
export { PasswordField } from './forms/PasswordField.js';
export { SegmentedField } from './forms/SegmentedField.js';
export { SelectField } from './forms/SelectField.js';
export { StepHeader } from './forms/StepHeader.js';
export { SubmitButton } from './forms/SubmitButton.js';
export { SwitchField } from './forms/SwitchField.js';
export { TextField } from './forms/TextField.js';
export { TimeField } from './forms/TimeField.js';
export { useFormField } from './forms/useFormField.js';
export { useSchemaForm } from './forms/useSchemaForm.js';

export { AgendaDay } from './agenda/AgendaDay.js';
export { AgendaRow } from './agenda/AgendaRow.js';
export { PeriodPager } from './agenda/PeriodPager.js';
export { WeekdaySelector } from './agenda/WeekdaySelector.js';

export { BarChart } from './charts/BarChart.js';
export { BarLabels } from './charts/BarLabels.js';
export { ChartGrid } from './charts/ChartGrid.js';
export { ChartReadout } from './charts/ChartReadout.js';
export { ChartYAxis } from './charts/ChartYAxis.js';
export { Legend } from './charts/Legend.js';
export { LineChart } from './charts/LineChart.js';
export { ProgressBar } from './charts/ProgressBar.js';
export { ScoreRing } from './charts/ScoreRing.js';
export { ScrubArea } from './charts/ScrubArea.js';
export { ProportionBars } from './charts/ProportionBars.js';
