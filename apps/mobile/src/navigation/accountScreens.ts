// Each screen under its route's name: export { VipScreen as Vip } from '../features/vip/VipScreen';
export {};
