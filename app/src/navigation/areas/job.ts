import type { StackScreens } from '../routes';

export type JobParams = {
  Job: { jobId: string };
  NewJob:
    { date?: string; clientId?: string; passengerId?: string; supplierId?: string; vehicleId?: string } | undefined;
};

export const jobScreens: StackScreens = {};
