import { noteType } from '@hoofspoor/shared/notes.js';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import af from '../../i18n/af/notes.json';
import en from '../../i18n/en/notes.json';
import { i18n } from '../../i18n/i18n.js';
import { formatNoteTitle } from '../../utils/noteText.js';
import { noteAgendaSource } from './noteAgenda.js';
import { NoteFormScreen } from './NoteFormScreen.js';
import { NoteScreen } from './NoteScreen.js';
import { NotesScreen } from './NotesScreen.js';

const menuLink = {
  order: 70,
  icon: NotebookPen,
  titleKey: 'notes:title',
  subtitleKey: 'notes:menuSubtitle',
  screen: 'Notes',
};

export const notesFeature = {
  name: 'notes',
  translations: { en, af },
  recordTypes: [noteType],
  screens: { Notes: NotesScreen, Note: NoteScreen },
  fullScreens: { NoteForm: NoteFormScreen },
  extensions: {
    'you.ridingMenu': [menuLink],
    'horse.menu': [{ ...menuLink, titleKey: 'notes:horseMenuTitle' }],
    'dashboard.agenda': [noteAgendaSource],
    'inbox.kinds': [
      {
        kind: 'note_shared',
        icon: NotebookPen,
        describeNotice: ({ name }) => ({
          title: i18n.t('notes:sharedNotice', { name }),
        }),
      },
    ],
    'sync.descriptions': [
      {
        recordType: noteType,
        describeRecord: note =>
          i18n.t('notes:syncDescription', { title: formatNoteTitle(note) }),
      },
    ],
  },
};
