import { getLineCents } from '@hoofspoor/shared/books/amounts.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import { formatDecimal } from '../../utils/format.js';
import { AppText, Card, Divider, Row, Stack } from '../index.js';
import { InvoiceTotalRows } from './InvoiceTotalRows.js';

const InvoiceLine = ({ line }) => (
  <Row gap="lg" align="baseline">
    <Stack gap="xxs" isFlexible>
      <AppText>{line.description}</AppText>
      {line.quantity === 1 ? null : (
        <AppText variant="detail" tone="secondary">
          {`${formatDecimal(line.quantity, 2)} × ${formatRand(line.unitCents)}`}
        </AppText>
      )}
    </Stack>
    <AppText variant="bodyStrong">{formatRand(getLineCents(line))}</AppText>
  </Row>
);

export const InvoiceLinesCard = ({ invoice }) => (
  <Card testID="invoice-lines">
    {invoice.lines.map((line, index) => (
      <InvoiceLine key={index} line={line} />
    ))}
    <Divider />
    <InvoiceTotalRows
      totalCents={invoice.totalCents}
      vatPercent={invoice.vatPercent}
    />
  </Card>
);
