import {Illustration, Tile} from '../../components/ui';

export function RewardTile({illustration}) {
  return (
    <Tile>
      <Illustration name={illustration} size={28} />
    </Tile>
  );
}
