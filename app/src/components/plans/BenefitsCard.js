import { FEATURE_TIERS, TIERS } from '@hoofspoor/shared/tiers.js';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Medal from 'lucide-react-native/icons/medal';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Route from 'lucide-react-native/icons/route';
import Signpost from 'lucide-react-native/icons/signpost';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Wheat from 'lucide-react-native/icons/wheat';
import { useTranslation } from 'react-i18next';
import { AppText, Card, HorseIcon, TintedIcon, Row, Stack } from '../index.js';

const BENEFIT_ICONS_BY_TIER = {
  free: {
    twoHorses: HorseIcon,
    tracking: Route,
    week: CalendarDays,
    lunge: Timer,
    groups: Users,
  },
  basic: {
    unlimitedHorses: HorseIcon,
    health: HeartPulse,
    rideAnalysis: ChartLine,
    trails: Signpost,
    outings: ClipboardCheck,
    lessonBooking: CalendarCheck,
    exercises: BookOpen,
    basicChallenges: Medal,
    achievements: Award,
  },
  premium: {
    stable: Warehouse,
    feed: Wheat,
    invoices: ReceiptText,
    arenas: CalendarDays,
  },
  professional: {
    coaching: GraduationCap,
    shows: Trophy,
    analytics: ChartLine,
  },
};

/** `feature`, the gate that opened the Paywall, is listed first on its tier. */
export const BenefitsCard = ({ tier, feature }) => {
  const { t } = useTranslation('plans');
  const icons = BENEFIT_ICONS_BY_TIER[tier];
  const lowerTier = TIERS[TIERS.indexOf(tier) - 1];
  const otherBenefits = Object.keys(icons).filter(
    benefit => benefit !== feature,
  );
  const benefits =
    FEATURE_TIERS[feature] === tier
      ? [feature, ...otherBenefits]
      : otherBenefits;

  return (
    <Card
      title={
        lowerTier
          ? t('benefitsTitle.paid', { tier: t(`tiers.${lowerTier}`) })
          : t('benefitsTitle.free')
      }
    >
      {benefits.map(benefit => (
        <Row key={benefit} gap="md">
          <TintedIcon icon={icons[benefit]} tone="accent" size={36} />
          <Stack gap="none" isFlexible>
            <AppText variant="row">{t(`benefits.${benefit}`)}</AppText>
            {benefit === feature ? (
              <AppText variant="caption" tone="accent">
                {t('neededTier', { tier: t(`tiers.${tier}`) })}
              </AppText>
            ) : null}
          </Stack>
        </Row>
      ))}
    </Card>
  );
};
