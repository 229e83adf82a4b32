import { withRig } from "./bench/rig";
import { rendered } from "./fixtures/ffmpeg";
import { clickSong } from "./fixtures/songs";
import { planFiles } from "./cli/planFiles";
import { parseSettings } from "./cli/mixSettings";
import { analyseMix, plannedMix } from "@/services/engine/analyseMix";
import { focusAt } from "@/mix/frame/placement";
const F="/work/shared/data/media/footage/";
const enc=["-preset","ultrafast","-pix_fmt","yuv420p","-g",250];
const cross=(name:string,back:string,subj:string,dur:number,extra:any[]=[],pre:any[]=[])=>({name,dur,file:rendered(name+".mp4",[...pre,"-filter_complex",`${back}[b];${subj}[s];[b][s]overlay=t*560/${dur}:140`,"-t",dur,"-an",...enc,...extra])});
const cases=[cross("flat","color=0x203040:s=640x360","color=white:s=80x80",6),cross("fast","color=0x203040:s=640x360","color=white:s=80x80",2),cross("slow","color=gray:s=640x360,drawgrid=w=40:h=40:t=2","color=red:s=80x80",20),
cross("bars","smptebars=s=640x360","color=0x808080:s=80x80",6),cross("testsrc2","testsrc2=s=640x360","color=white:s=80x80",6),cross("noisy","color=gray:s=640x360,noise=alls=50:allf=t","color=red:s=80x80",6,["-b:v","4M"]),
cross("highway","[0]scale=640:360","color=red:s=80x80",5,[],["-i",F+"highway-drive.mp4"]),cross("photo","[0]scale=1280:720,crop=640:360:t*90:100","color=0xc0a080:s=80x80",6,[],["-loop",1,"-i",F+"../photos/look-shop-at-night.jpg"]),
cross("heavy","color=gray:s=640x360,drawgrid=w=40:h=40:t=2,noise=alls=12:allf=t","color=red:s=80x80",12,["-g",25,"-qp",4])];
withRig({}, async ({client,page})=>{ page.on("console",m=>console.log(m.text().slice(0,600))); const song=clickSong({seconds:30});
 const plans=async(media:string[],len=20)=>{const p=await planFiles(client,{song,media},parseSettings({exportLengthSec:len})); const {mix,...study}=await analyseMix(client,p.mix,"pro");
  const sv=Object.values(study.surveys)[0]!.moments; if(0)console.log(sv.map(m=>[m.t.toFixed(2),(m.x-(m.t*280+40)/640).toFixed(2),m.quality.toFixed(1),m.opensShot].join()).join(" "), mix.cuts.slice(0,4).map(c=>[c.sourceInSec,c.cropPath.map(p=>(p.x-((p.t+c.sourceInSec)*280+40)/640).toFixed(2)+"/"+p.scale).join(" ")])); if(0)console.log(sv.map(m=>Math.min(9,m.quality*10|0)).join(""));
  return [{}, {seed:5,pace:"calm"},{strictTimeline:true}].map(c=>plannedMix({...mix,project:{...mix.project,...c as any}},study,"pro"))};
 for(const c of cases) console.log(c.name,(await plans([c.file],c.name=="heavy"?8:20)).map(m=>{let n=0,ok=0;for(const k of m.cuts)for(let t=0;t<k.endSec-k.startSec;t+=1/30){const f=focusAt(k.cropPath,t),x=((k.sourceInSec+t)*560/c.dur+40)/640;n++;if(Math.abs(x-f.x)+.0625<=.1582/f.scale+.005)ok++}return (ok/n).toFixed(2)}).join(" "));
 if(0)for(const [f,d] of [["cyclist-coast-road",6],["flower-opening",5],["table-tennis-player",4]] as const) for(const flaw of ["gblur=sigma=2","drawbox=c=black:t=fill"]){
  const file=rendered("h.mp4",["-i",F+f+".mp4","-t",d,"-vf",`scale=640:360,${flaw}:enable='lt(t,${d/2})'`,...enc]);
  console.log(f,flaw,(await plans([file])).map(m=>(Math.min(...m.cuts.map(k=>k.sourceInSec))-d/2).toFixed(2)).join(" "))}
})
