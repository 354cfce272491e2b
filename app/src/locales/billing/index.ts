export { billing } from './billing';
export { invoices } from './invoices';
export { invoicing, monthEnd } from './invoicing';
export { quotes } from './quotes';
export { takings } from './takings';
