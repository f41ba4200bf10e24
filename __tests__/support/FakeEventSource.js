export const openSources = new Set();

/** Replaces react-native-sse, which needs the native XMLHttpRequest. */
export class FakeEventSource {
  listeners = [];

  constructor(url, options) {
    this.url = String(url);
    this.options = options;
    openSources.add(this);
  }

  addEventListener(type, listener) {
    this.listeners.push({type, listener});
  }

  removeAllEventListeners() {
    this.listeners = [];
  }

  close() {
    openSources.delete(this);
  }

  dispatch(event) {
    this.listeners
      .filter(({type}) => type === event.type)
      .forEach(({listener}) => listener(event));
  }
}
