import { apiClient } from '@/services/api/client';

/** Returns a live list of the app's successful requests from now on, such as "PUT /devices". */
export function recordCompletedRequests() {
  const requests: string[] = [];
  apiClient.interceptors.response.use((response) => {
    requests.push(`${response.config.method?.toUpperCase()} ${response.config.url}`);
    return response;
  });
  return requests;
}
