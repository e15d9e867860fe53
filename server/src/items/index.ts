// The only code that touches the `sync_items` table. docs/architecture.md draws the states.
export * from './item-states';
export * from './item-store';
