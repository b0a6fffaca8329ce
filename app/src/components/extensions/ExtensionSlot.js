import { useExtensions } from '../../hooks/useExtensions.js';

/** Renders each `{order, Component}` contributed to `slot` with the other props. */
export const ExtensionSlot = ({ slot, ...props }) =>
  useExtensions(slot).map(({ Component }, index) => (
    <Component key={index} {...props} />
  ));
