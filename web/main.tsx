import { createRoot } from "react-dom/client";
import { BackHandler } from "react-native";
import { enableScreens } from "react-native-screens";
import { App } from "../App";
import "./page.css";

// Takes the tabs that are not shown out of the page, and so out of the keyboard's way.
enableScreens();

// react-native-modal listens for Android's Back button, which react-native-web logs as an error.
BackHandler.addEventListener = () => ({ remove() {} });

// Another tab has saved. This one must start from that, or its next save would undo it.
window.addEventListener("storage", () => window.location.reload());

createRoot(document.getElementById("root")!).render(<App />);
