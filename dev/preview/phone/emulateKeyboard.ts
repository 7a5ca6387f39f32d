import './keyboard.css';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  type KeyboardAvoidingViewProps,
} from 'react-native';
import { getComponentFibers } from './getComponentFibers';

const LETTER_ROWS = [
  [...'qwertyuiop'],
  [...'asdfghjkl'],
  [...'zxcvbnm'],
  ['123', 'space', 'return'],
];
const DIGIT_ROWS = [[...'123'], [...'456'], [...'789'], ['0']];

/** Call before the app mounts. react-native-web's `Keyboard` is a stub. */
export function connectKeyboardEvents() {
  Keyboard.isVisible = () => document.querySelector('.keyboard') !== null;
  Keyboard.addListener = (eventName, listener) =>
    DeviceEventEmitter.addListener(eventName, listener);
}

function drawKeyboard(isNumeric: boolean): HTMLElement {
  const keyboard = document.createElement('div');
  keyboard.className = isNumeric ? 'keyboard numeric' : 'keyboard';
  keyboard.ariaHidden = 'true';
  keyboard.innerHTML = (isNumeric ? DIGIT_ROWS : LETTER_ROWS)
    .map(keys => keys.map(key => `<kbd data-key="${key}"></kbd>`).join(''))
    .map(row => `<div>${row}</div>`)
    .join('');
  return document.body.appendChild(keyboard);
}

/** Pads `view` as React Native's `behavior="padding"` does, now and after each resize. */
function avoidKeyboard(view: HTMLElement, keyboard: HTMLElement, offset = 0) {
  const updatePadding = () => {
    const keyboardTop = keyboard.getBoundingClientRect().top - offset;
    const overlap = view.getBoundingClientRect().bottom - keyboardTop;
    view.style.paddingBottom = `${Math.max(overlap, 0)}px`;
  };
  updatePadding();
  new ResizeObserver(updatePadding).observe(view, { box: 'border-box' });
}

/**
 * Opens a keyboard for the focused field, and leaves it open. As on a phone, the window
 * and its insets keep their size, and only a mounted `KeyboardAvoidingView` makes room.
 */
export function emulateKeyboard() {
  const field = document.activeElement;
  if (!(field instanceof HTMLElement && field.matches('input, textarea'))) {
    throw new Error('emulateKeyboard requires a focused text field.');
  }
  const keyboard = drawKeyboard(field.inputMode === 'numeric');
  DeviceEventEmitter.emit('keyboardDidShow');
  for (const view of document.querySelectorAll('div')) {
    const props = getComponentFibers<KeyboardAvoidingViewProps>(view).find(
      fiber => fiber.type === KeyboardAvoidingView,
    )?.memoizedProps;
    if (props?.behavior === 'padding') {
      avoidKeyboard(view, keyboard, props.keyboardVerticalOffset);
    }
  }
}

declare global {
  interface Window {
    /** Set by the phone page, for screen states that have an open keyboard. */
    emulateKeyboard?: typeof emulateKeyboard;
  }
}
