import { action, makeObservable, observableRef } from 'mobx';

/** An observable value that survives a reload. */
export class StoredValue<Value> {
  value: Value;
  private readonly key: string;

  constructor(key: string, defaultValue: Value) {
    const json = localStorage.getItem(key);
    this.key = key;
    this.value = json === null ? defaultValue : (JSON.parse(json) as Value);
    makeObservable(this, { value: observableRef, setValue: action });
  }

  setValue(value: Value): void {
    this.value = value;
    localStorage.setItem(this.key, JSON.stringify(value));
  }
}
