import { startApp } from '@/start-app';
import { createReleaseServices } from './release/services';

startApp(createReleaseServices());
