import { registerApp } from '@/app/register-app';
import { API_URL } from '@/config/environment';
import { createServices } from '@/services/adapters/create-services';

registerApp(createServices({ apiUrl: API_URL }));
