import { startOnPhone } from '@/device/phone/start-on-phone';

startOnPhone();
