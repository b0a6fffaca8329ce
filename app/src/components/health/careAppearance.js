import Anvil from 'lucide-react-native/icons/anvil';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Pill from 'lucide-react-native/icons/pill';
import Smile from 'lucide-react-native/icons/smile';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Syringe from 'lucide-react-native/icons/syringe';

export const KIND_ICONS = {
  vaccination: Syringe,
  deworming: Pill,
  vet: Stethoscope,
  farrier: Anvil,
  dentist: Smile,
  physio: HandHeart,
};

const TONES_BY_STATE = {
  scheduled: 'success',
  sent: 'warning',
  done: 'neutral',
  dismissed: 'neutral',
};

export const getReminderTone = ({ state, isOverdue }) =>
  isOverdue ? 'danger' : TONES_BY_STATE[state];
