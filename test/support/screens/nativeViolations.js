import { StyleSheet } from 'react-native';

const TEXT_HOST_TYPES = ['Text', 'TextInput'];

const listBareText = ({ type, children }) =>
  TEXT_HOST_TYPES.includes(type)
    ? []
    : (children ?? [])
        .filter(child => typeof child === 'string')
        .map(text => `text "${text}" is outside <Text>`);

const isNonFinite = value =>
  typeof value === 'number'
    ? !Number.isFinite(value)
    : typeof value === 'string' && /NaN|Infinity/.test(value);

// react-native-svg throws natively on a path that contains NaN.
const listNonFiniteProps = ({ props }) =>
  Object.entries({ ...props, ...StyleSheet.flatten(props.style) })
    .filter(([, value]) => isNonFinite(value))
    .map(([name, value]) => `${name} is not finite: ${value}`);

// Fabric converts these to integers, and throws on a fraction.
const listFractionalValues = ({ props }) =>
  Object.entries(props.accessibilityValue ?? {})
    .filter(
      ([, value]) => typeof value === 'number' && !Number.isInteger(value),
    )
    .map(
      ([name, value]) =>
        `accessibilityValue.${name} is not an integer: ${value}`,
    );

// Android throws when it reads another type as a boolean.
const listNonBooleanStates = ({ props }) =>
  Object.entries(props.accessibilityState ?? {})
    .filter(([, value]) => value !== undefined && typeof value !== 'boolean')
    .map(
      ([name, value]) =>
        `accessibilityState.${name} is not a boolean: ${value}`,
    );

const CHECKS = [
  listBareText,
  listNonFiniteProps,
  listFractionalValues,
  listNonBooleanStates,
];

/** Lists what a browser accepts and a phone rejects. `nodes` is the result of `toJSON()`. */
export const listNativeViolations = nodes =>
  [nodes]
    .flat()
    .filter(node => node?.type)
    .flatMap(node => [
      ...CHECKS.flatMap(listMessages => listMessages(node)).map(
        message => `${node.type}: ${message}`,
      ),
      ...listNativeViolations(node.children),
    ]);
