import { reportCrash } from "../redux/account";
import { useAppDispatch } from "./useAppDispatch";

export function useReportCrash(): (error: unknown) => void {
  const dispatch = useAppDispatch();
  return error => dispatch(reportCrash(error));
}
