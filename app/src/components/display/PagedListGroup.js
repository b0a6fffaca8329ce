import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../controls/TextButton.js';
import { ListGroup } from './ListGroup.js';

const PAGE_SIZE = 50;

/** For a scroll view, which is not virtualised: renders `items` a page at a time. */
export const PagedListGroup = ({ title, items, renderItem }) => {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <>
      <ListGroup title={title}>
        {items.slice(0, limit).map(renderItem)}
      </ListGroup>
      {items.length > limit ? (
        <TextButton
          label={t('actions.showMore')}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      ) : null}
    </>
  );
};
