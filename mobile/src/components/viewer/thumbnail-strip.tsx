import { memo, useEffect, useRef, useState } from "react";
import { Pressable, View, VirtualizedList } from "react-native";
import { Thumbnail } from "@/components/photos/thumbnail";
import { useTimelineItem } from "@/components/photos/use-timeline";
import { cn } from "@/lib/cn";

const CELL = 48;
const HEIGHT = 60;

interface ThumbnailStripProps {
  index: number;
  total: number;
  width: number;
  onChoose(index: number): void;
}

/** A VirtualizedList, which needs no array of the whole library and can jump to an exact offset in it. */
export function ThumbnailStrip({ index, total, width, onChoose }: ThumbnailStripProps) {
  const list = useRef<VirtualizedList<number>>(null);
  const across = Math.ceil(width / CELL);
  const [firstShown] = useState(Math.max(0, index - Math.floor(across / 2)));
  const [ready, setReady] = useState(false);
  const centred = useRef(index);

  useEffect(() => {
    if (!ready) return;
    const animated = Math.abs(index - centred.current) <= across && index !== centred.current;
    centred.current = index;
    list.current?.scrollToOffset({ offset: Math.max(0, (index + 0.5) * CELL - width / 2), animated });
  }, [ready, index, width, across]);

  return (
    <VirtualizedList<number>
      ref={list}
      testID="thumbnail-strip"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ height: HEIGHT, flexGrow: 0 }}
      data={total}
      extraData={index}
      getItemCount={() => total}
      getItem={(_data, position) => position}
      getItemLayout={(_data, position) => ({ index: position, length: CELL, offset: position * CELL })}
      keyExtractor={String}
      initialScrollIndex={Math.min(firstShown, total - 1)}
      initialNumToRender={across + 1}
      windowSize={3}
      onContentSizeChange={() => setReady(true)}
      renderItem={({ item: position }) => (
        <Frame index={position} current={position === index} onChoose={onChoose} />
      )}
    />
  );
}

const Frame = memo(function Frame({
  index,
  current,
  onChoose,
}: Pick<ThumbnailStripProps, "index" | "onChoose"> & { current: boolean }) {
  const item = useTimelineItem(index);
  return (
    <Pressable
      role="button"
      aria-label={item?.filename}
      aria-selected={current}
      onPress={() => onChoose(index)}
      className="justify-center px-0.5 active:opacity-70"
      style={{ width: CELL, height: HEIGHT }}
    >
      <View
        className={cn(
          "overflow-hidden rounded-md bg-quiet",
          current ? "h-[52px] border-2 border-white" : "h-11 opacity-70",
        )}
      >
        {item && <Thumbnail item={item} />}
      </View>
    </Pressable>
  );
});
