import type { Overview } from "../../admin/api";
import { Devices } from "../components/home/devices";
import { Hints } from "../components/home/hints";
import { Pairing } from "../components/home/pairing";
import { Summary } from "../components/home/summary";
import { Transfers } from "../components/home/transfers";
import { Welcome } from "../components/home/welcome";
import { cn } from "../lib/cn";

export function HomeView({ overview }: { overview: Overview }) {
  const { devices, transfers, firstRun } = overview;
  const isPaired = devices.length > 0;
  return (
    <>
      {firstRun ? <Welcome overview={overview} /> : <Summary overview={overview} />}
      <div className="grid grid-cols-1 gap-5 wide:grid-cols-[minmax(0,1fr)_22.5rem]">
        {/* In one column, the code comes first until it has been used. */}
        <div className={cn("flex flex-col gap-5", !isPaired && "max-wide:order-last")}>
          <Devices devices={devices} />
          {isPaired && <Transfers transfers={transfers} devices={devices} />}
        </div>
        <div className="flex flex-col gap-5">
          <Pairing {...overview} />
          <Hints {...overview} />
        </div>
      </div>
    </>
  );
}
