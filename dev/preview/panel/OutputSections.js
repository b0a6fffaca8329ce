import { format } from 'date-fns/format';
import { useStore } from 'zustand';
import { useGatewayList } from './useGatewayList.js';

const MAIL_POLL_INTERVAL_MS = 2000;

const ListSection = ({ title, emptyText, rows }) => (
  <section>
    <h2>{title}</h2>
    {rows.length > 0 ? <div className="list">{rows}</div> : <p>{emptyText}</p>}
  </section>
);

export const MailSection = () => {
  const messages = useGatewayList('mail', {
    refetchInterval: MAIL_POLL_INTERVAL_MS,
  });
  const rows = messages.map((message, index) => (
    <details key={index} open={index === messages.length - 1}>
      <summary className="row">
        <strong>{message.subject}</strong>
        <small>{message.to}</small>
      </summary>
      <pre>{message.text}</pre>
    </details>
  ));
  return (
    <ListSection
      title="Caught mail"
      emptyText="Codes and invitations that the server mails appear here."
      rows={rows.reverse()}
    />
  );
};

export const AlertsSection = ({ controls }) => {
  const { displayedAlerts, scheduledAlerts } = useStore(controls.deviceStore);
  const renderAlert = (alert, tag) => (
    <button
      key={alert.id + tag}
      className="row"
      onClick={() => controls.openAlert(alert.id)}
    >
      <strong>{alert.title}</strong>
      <span className="tag">{tag}</span>
      <small>{alert.body}</small>
    </button>
  );
  const rows = [
    ...displayedAlerts.map(alert => renderAlert(alert, 'Delivered')),
    ...scheduledAlerts
      .toSorted((a, b) => a.fireAt - b.fireAt)
      .map(alert => renderAlert(alert, format(alert.fireAt, 'd MMM HH:mm'))),
  ];
  return (
    <ListSection
      title="Alerts"
      emptyText="Scheduled alerts appear here. Click one to open it."
      rows={rows}
    />
  );
};

export const SharesSection = ({ controls }) => {
  const shares = useStore(controls.deviceStore, state => state.shares);
  const rows = shares.map((share, index) =>
    share.uri ? (
      <a key={index} className="row" href={share.uri} download={share.filename}>
        <strong>{share.filename}</strong>
        <span className="tag">Download</span>
        {share.mimeType.startsWith('image/') && <img src={share.uri} alt="" />}
      </a>
    ) : (
      <pre key={index}>{share.message}</pre>
    ),
  );
  return (
    <ListSection
      title="Share sheet"
      emptyText="What the app shares appears here."
      rows={rows.reverse()}
    />
  );
};
