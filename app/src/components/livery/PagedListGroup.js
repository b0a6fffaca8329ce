import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, TextButton } from '../index.js';

const PAGE_SIZE = 50;

/** The hub's scroll view is not virtualised, so a long list renders a page at a time. */
export const PagedListGroup = ({ title, items, renderItem }) => {
  const { t } = useTranslation('livery');
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <>
      <ListGroup title={title}>
        {items.slice(0, limit).map(renderItem)}
      </ListGroup>
      {items.length > limit ? (
        <TextButton
          label={t('list.showMore')}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      ) : null}
    </>
  );
};
