import { lessonReportType } from '@hoofspoor/shared/lessonReports.js';
import {
  guestPupilType,
  lessonBookingType,
  lessonSlotType,
} from '@hoofspoor/shared/lessons.js';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { CoachesPrefetcher } from '../../components/lessons/CoachesPrefetcher.js';
import { DiaryShortcut } from '../../components/lessons/DiaryShortcut.js';
import { HomeworkShortcut } from '../../components/lessons/HomeworkShortcut.js';
import {
  coachLessonsSource,
  riderLessonsSource,
} from '../../hooks/lessons/lessonAgendaSources.js';
import af from '../../i18n/af/lessons.json';
import en from '../../i18n/en/lessons.json';
import { i18n } from '../../i18n/i18n.js';
import { formatDateTime, joinDetails } from '../../utils/format.js';
import { formatLessonTitle } from '../../utils/lessonText.js';
import { BookLessonScreen } from './BookLessonScreen.js';
import { CoachDiaryScreen } from './CoachDiaryScreen.js';
import { DevelopmentScreen } from './DevelopmentScreen.js';
import { LessonReportFormScreen } from './LessonReportFormScreen.js';
import { LessonScreen } from './LessonScreen.js';
import { LessonSlotFormScreen } from './LessonSlotFormScreen.js';
import { LessonSlotScreen } from './LessonSlotScreen.js';
import { LessonsScreen } from './LessonsScreen.js';
import { PupilScreen } from './PupilScreen.js';

const NOTICE_KINDS = [
  'lesson_booked',
  'lesson_changed',
  'lesson_cancelled',
  'lesson_report',
  'lesson_account_closed',
];

const developmentLink = {
  icon: TrendingUp,
  titleKey: 'lessons:development.title',
  subtitleKey: 'lessons:development.menuSubtitle',
  screen: 'Development',
};

export const lessonsFeature = {
  name: 'lessons',
  translations: { en, af },
  recordTypes: [
    lessonSlotType,
    guestPupilType,
    lessonBookingType,
    lessonReportType,
  ],
  screens: {
    Lessons: LessonsScreen,
    Lesson: LessonScreen,
    BookLesson: BookLessonScreen,
    CoachDiary: CoachDiaryScreen,
    LessonSlot: LessonSlotScreen,
    Pupil: PupilScreen,
    Development: DevelopmentScreen,
  },
  fullScreens: {
    LessonSlotForm: LessonSlotFormScreen,
    LessonReportForm: LessonReportFormScreen,
  },
  extensions: {
    'app.background': [{ order: 60, Component: CoachesPrefetcher }],
    'dashboard.shortcuts': [
      { order: 35, Component: DiaryShortcut },
      { order: 40, Component: HomeworkShortcut },
    ],
    'dashboard.agenda': [riderLessonsSource, coachLessonsSource],
    'development.timeline': [riderLessonsSource],
    'you.ridingMenu': [
      {
        order: 10,
        icon: GraduationCap,
        titleKey: 'lessons:title',
        subtitleKey: 'lessons:menuSubtitle',
        screen: 'Lessons',
      },
      { ...developmentLink, order: 15 },
    ],
    'you.workMenu': [
      {
        order: 20,
        icon: CalendarClock,
        titleKey: 'lessons:diary.title',
        subtitleKey: 'lessons:diary.menuSubtitle',
        screen: 'CoachDiary',
        feature: 'coaching',
      },
    ],
    'horse.menu': [{ ...developmentLink, order: 45 }],
    'inbox.kinds': NOTICE_KINDS.map(kind => ({
      kind,
      icon: GraduationCap,
      describeNotice: ({ name, startsAt, lessonCount }) => ({
        title: i18n.t(`lessons:notices.${kind}`, { name, count: lessonCount }),
        subtitle: formatDateTime(startsAt),
      }),
    })),
    'sync.descriptions': [
      {
        recordType: lessonSlotType,
        describeRecord: slot =>
          i18n.t('lessons:slot.description', {
            start: formatDateTime(slot.startsAt),
          }),
      },
      { recordType: guestPupilType, describeRecord: guest => guest.name },
      {
        recordType: lessonBookingType,
        describeRecord: booking =>
          joinDetails([
            formatLessonTitle(booking),
            formatDateTime(booking.startsAt),
          ]),
      },
      {
        recordType: lessonReportType,
        describeRecord: () => i18n.t('lessons:report.formTitle'),
      },
    ],
  },
};
