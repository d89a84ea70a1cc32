import { answerRequests } from "../../thread";
import { takeStep } from "./disk-steps";

answerRequests(takeStep);
