import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePupils } from '../../hooks/lessons/useLessons.js';
import { matchesSearch } from '../../utils/search.js';
import { AppText, EmptyState, LoadingState, SearchInput } from '../index.js';
import { PupilList } from './PupilList.js';

export const PupilsTab = () => {
  const { t } = useTranslation('lessons');
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const { pupils, isLoading } = usePupils();
  const matches = pupils.filter(pupil => matchesSearch(pupil.name, searchText));

  if (isLoading) {
    return <LoadingState />;
  }
  if (pupils.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={Users}
        title={t('pupils.empty.title')}
        message={t('pupils.empty.message')}
        actionLabel={t('openGroups')}
        onAction={() => navigation.navigate('GroupsTab')}
      />
    );
  }
  return (
    <>
      <SearchInput
        value={searchText}
        onChange={setSearchText}
        placeholder={t('pupils.search')}
      />
      {matches.length > 0 ? (
        <PupilList
          pupils={matches}
          onSelect={pupil =>
            navigation.navigate('Pupil', { pupilId: pupil.id })
          }
        />
      ) : (
        <AppText tone="secondary">{t('form.noMatches')}</AppText>
      )}
    </>
  );
};
