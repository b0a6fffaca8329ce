import { findLevel } from '@hoofspoor/shared/medals.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { useCurrentUser } from '../../hooks/account/useAccount.js';
import { useBoard } from '../../hooks/challenges/useChallenges.js';
import { formatAmount } from '../../utils/challengeText.js';
import {
  AppText,
  Avatar,
  Card,
  ErrorState,
  FigureRow,
  ListGroup,
  ListRow,
  LoadingState,
  Row,
  TextButton,
} from '../index.js';

const INITIAL_ROW_COUNT = 10;
const PAGE_SIZE = 50;

const BoardRow = ({ row, challenge, isOwn }) => {
  const { t } = useTranslation('challenges');
  const level = findLevel(challenge.thresholds, row.total);
  return (
    <ListRow
      testID="board-row"
      title={
        isOwn ? t('board.ownRow', { name: row.displayName }) : row.displayName
      }
      subtitle={level ? t(`levels.${level}`) : undefined}
      value={formatAmount(challenge.metric, row.total)}
      leading={
        <Row>
          <AppText
            variant="button"
            tone={isOwn ? 'accent' : 'secondary'}
            isCentered
            style={styles.rank}
          >
            {row.rank}
          </AppText>
          <Avatar name={row.displayName} size={36} />
        </Row>
      }
    />
  );
};

export const Board = ({ groupId, challenge }) => {
  const { t } = useTranslation('challenges');
  const user = useCurrentUser();
  const { data: board, error, refetch } = useBoard(groupId, challenge);
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);

  if (error) {
    return (
      <Card>
        <ErrorState isCompact error={error} onRetry={refetch} />
      </Card>
    );
  }
  if (!board) {
    return <LoadingState />;
  }
  const visibleRows = board.rows.filter(
    (row, index) => index < rowLimit || row.userId === user.id,
  );

  return (
    <>
      <Card>
        <FigureRow
          testID="board-total"
          figures={[
            {
              label: t('board.total'),
              value: formatAmount(challenge.metric, board.total),
            },
            { label: t('board.riders'), value: String(board.rows.length) },
          ]}
        />
      </Card>
      {visibleRows.length > 0 && (
        <ListGroup>
          {visibleRows.map(row => (
            <BoardRow
              key={row.userId}
              row={row}
              challenge={challenge}
              isOwn={row.userId === user.id}
            />
          ))}
        </ListGroup>
      )}
      {visibleRows.length < board.rows.length && (
        <TextButton
          label={t('board.showMore')}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ rank: { minWidth: spacing.xl } });
