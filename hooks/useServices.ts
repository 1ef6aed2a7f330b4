import { createContext, useContext } from "react";
import type { Services } from "../platform/services";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useContext(ServicesContext)!;
}
