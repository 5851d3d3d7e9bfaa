// Each screen under its route's name: export { PayScreen as Pay } from '../features/payments/PayScreen';
export {};
