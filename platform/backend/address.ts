import { settings } from "../../app.json";

/** Null in a build with no backend. */
export const backendUrl: string | null = settings.backendUrl || null;
