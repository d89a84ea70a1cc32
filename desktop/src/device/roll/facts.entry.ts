// The thread that reads photos' and videos' metadata, whose parsers take a while to load.
import { readMediaFacts } from "../../library/metadata";
import { answerRequests } from "../../thread";

answerRequests(readMediaFacts);
