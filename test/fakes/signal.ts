export function createSignal<Value = void>() {
  const handlers = new Set<(value: Value) => void>();
  return {
    subscribe(handler: (value: Value) => void) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emit(value: Value) {
      [...handlers].forEach((handler) => handler(value));
    },
  };
}
