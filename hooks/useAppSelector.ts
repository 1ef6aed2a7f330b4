import { useSelector } from "react-redux";
import type { RootState } from "../redux/rootReducer";

export const useAppSelector = useSelector.withTypes<RootState>();
