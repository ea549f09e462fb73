export { ToastHost } from './toast-host'
