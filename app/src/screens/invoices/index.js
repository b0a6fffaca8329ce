import { extraType } from '@hoofspoor/shared/books/extras.js';
import {
  formatInvoiceNumber,
  invoiceType,
} from '@hoofspoor/shared/books/invoices.js';
import { formatRand } from '@hoofspoor/shared/money.js';
import Ban from 'lucide-react-native/icons/ban';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { ClientInvoicesSection } from '../../components/invoices/ClientInvoicesSection.js';
import { InvoicesFooter } from '../../components/invoices/InvoicesFooter.js';
import { InvoicesTab } from '../../components/invoices/InvoicesTab.js';
import { MonthEndAlert } from '../../components/invoices/MonthEndAlert.js';
import { OwedTile } from '../../components/invoices/OwedTile.js';
import af from '../../i18n/af/invoices.json';
import en from '../../i18n/en/invoices.json';
import { i18n } from '../../i18n/i18n.js';
import { describeExtra, getInvoiceTitle } from '../../utils/booksText.js';
import { joinDetails } from '../../utils/format.js';
import { ExtraFormScreen } from './ExtraFormScreen.js';
import { ExtrasScreen } from './ExtrasScreen.js';
import { InvoiceFormScreen } from './InvoiceFormScreen.js';
import { InvoiceScreen } from './InvoiceScreen.js';
import { invoicesDueSource } from './invoicesDueSource.js';
import { MonthEndScreen } from './MonthEndScreen.js';

const defineNoticeKind = (kind, icon) => ({
  kind,
  icon,
  describeNotice: ({ stableName, number, totalCents }) => ({
    title: i18n.t(`invoices:notices.${kind}`, { name: stableName }),
    subtitle: joinDetails([
      formatInvoiceNumber(number),
      formatRand(totalCents),
    ]),
  }),
});

export const invoicesFeature = {
  name: 'invoices',
  translations: { en, af },
  recordTypes: [invoiceType, extraType],
  screens: {
    Invoice: InvoiceScreen,
    MonthEnd: MonthEndScreen,
    Extras: ExtrasScreen,
  },
  fullScreens: { InvoiceForm: InvoiceFormScreen, ExtraForm: ExtraFormScreen },
  extensions: {
    'stable.tabs': [
      {
        order: 30,
        key: 'invoices',
        titleKey: 'invoices:tab',
        Component: InvoicesTab,
        Footer: InvoicesFooter,
      },
    ],
    'stable.alerts': [{ order: 0, Component: MonthEndAlert }],
    'stable.overview': [{ order: 0, Component: OwedTile }],
    'stable.agenda': [invoicesDueSource],
    'liveryClient.sections': [{ order: 10, Component: ClientInvoicesSection }],
    'myYard.sections': [{ order: 20, Component: ClientInvoicesSection }],
    'inbox.kinds': [
      defineNoticeKind('invoice_sent', ReceiptText),
      defineNoticeKind('invoice_voided', Ban),
    ],
    'sync.descriptions': [
      { recordType: extraType, describeRecord: describeExtra },
      {
        recordType: invoiceType,
        describeRecord: invoice =>
          joinDetails([getInvoiceTitle(invoice), invoice.clientName]),
      },
    ],
  },
};
