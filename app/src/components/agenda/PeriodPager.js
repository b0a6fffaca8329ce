import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton.js';
import { TextButton } from '../controls/TextButton.js';
import { AppText } from '../layout/AppText.js';
import { Row } from '../layout/Row.js';
import { Stack } from '../layout/Stack.js';

export const PeriodPager = ({
  title,
  subtitle,
  onPrevious,
  onNext,
  onToday,
  previousLabel,
  nextLabel,
}) => {
  const { t } = useTranslation();
  return (
    <Row>
      <Stack gap="none" isFlexible aria-live="polite">
        <AppText variant="cardTitle" isHeading>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </Stack>
      {onToday ? (
        <TextButton label={t('days.today')} onPress={onToday} />
      ) : null}
      <IconButton
        icon={ChevronLeft}
        label={previousLabel ?? t('actions.previous')}
        size="small"
        onPress={onPrevious}
        isDisabled={!onPrevious}
      />
      <IconButton
        icon={ChevronRight}
        label={nextLabel ?? t('actions.next')}
        size="small"
        onPress={onNext}
        isDisabled={!onNext}
      />
    </Row>
  );
};
