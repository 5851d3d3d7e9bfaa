// All but Welcome and Home, in one chunk. Metro moves what two chunks share into the first load,
// so a second chunk would bring zod and the form kit back into it.
export * from './accountScreens';
export * from './moneyScreens';
export { HistoryScreen as History } from '../features/history/HistoryScreen';
export { TransactionScreen as TransactionDetail } from '../features/history/TransactionScreen';
export { MoreScreen as More } from '../features/more/MoreScreen';
