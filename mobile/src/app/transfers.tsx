import type { JobFilter } from "@homeward/engine";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { BackupStatusCard } from "@/components/status/backup-status-card";
import { JobRow } from "@/components/transfers/job-row";
import { QueueFilters, QueueHeader } from "@/components/transfers/queue-controls";
import { EmptyState, QueryList, Screen } from "@/components/ui";
import { useBackupStatus } from "@/hooks/use-engine";
import { useGrowingList } from "@/hooks/use-engine-query";

export default function Transfers() {
  const { t } = useTranslation("transfers");
  const [filter, setFilter] = useState<JobFilter>("all");
  const jobs = useGrowingList("transfers", ["jobs", filter], ({ transfers }, page) =>
    transfers.list(filter, page),
  );
  // A photo has no job until it has been read, which may fail. The card above speaks for those.
  const { left, failed } = useBackupStatus();
  const inCard = { all: left + failed, unfinished: left, failed, done: 0 }[filter];

  return (
    <Screen testID="transfers" scroll={false} header={<QueueHeader />}>
      <QueryList
        list={jobs}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <JobRow job={item} />}
        header={
          <>
            <BackupStatusCard />
            <QueueFilters filter={filter} onChange={setFilter} hasRows={Boolean(jobs.query.data?.length)} />
          </>
        }
        empty={
          inCard > 0 ? null : (
            <EmptyState
              testID="transfers-empty"
              icon={ArrowUpDown}
              title={t(`empty.${filter}.title`)}
              body={t(`empty.${filter}.body`)}
            />
          )
        }
      />
    </Screen>
  );
}
